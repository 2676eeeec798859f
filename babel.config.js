module.exports = (api) => {
    // Jest runs CommonJS, where `import()` has to become a `require`.
    const plugins = api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [];
    // The router imports all of react-native-web, lists and animation too. With lazy
    // imports, launch runs only the parts that are used, as React Native does on phones.
    const web = { disableImportExportTransform: false, lazyImports: () => true };
    return { presets: [["babel-preset-expo", { web }]], plugins };
};
