import Icon from "./Icon";
import Row from "./Row";

const LinkRow = (props) => (
    <Row {...props}>
        <Icon name="chevron-right" />
    </Row>
);

export default LinkRow;
