export const onOtherTabWrite = (listener) => {
    addEventListener("storage", listener);
    return () => removeEventListener("storage", listener);
};
