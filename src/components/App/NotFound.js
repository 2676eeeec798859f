import Button from "@/components/Common/Button";
import Message from "@/components/Common/Message";
import { useT } from "@/hooks/useWording";
import { openTab } from "@/utils/links";

const NotFound = () => {
    const t = useT();
    return (
        <Message icon="compass" level={1} title={t("failure.notFound")}>
            <Button title={t("failure.toToday")} onPress={() => openTab("/today")} />
        </Message>
    );
};

export default NotFound;
