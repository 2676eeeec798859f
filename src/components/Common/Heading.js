import Label from "./Label";

const Heading = ({ level = 1, ...props }) => (
    <Label
        role="heading"
        aria-level={level}
        kind={level === 1 ? "title" : "strong"}
        {...props}
    />
);

export default Heading;
