import { RefreshControl, ScrollView } from "react-native";

import { colors } from "@/utils/theme";

const PullToRefresh = ({ isRefreshing, onRefresh, ...props }) => (
    <ScrollView
        refreshControl={
            <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.text}
            />
        }
        {...props}
    />
);

export default PullToRefresh;
