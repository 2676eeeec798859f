import useAnnouncement from "@/hooks/useAnnouncement";

import Label from "./Label";

const Problem = ({ children }) => {
    useAnnouncement(children);
    return (
        <Label kind="problem" role="alert">
            {children}
        </Label>
    );
};

export default Problem;
