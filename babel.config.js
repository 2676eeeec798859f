// The router imports these whole. With lazy imports, a launch runs only the parts that are
// used, as React Native's own index does on phones.
const LARGE_INDEX = /react-native-(web.dist|(screens|svg).lib.module).index\.js$/;
const LAZY = { web: { disableImportExportTransform: false, lazyImports: () => true } };

module.exports = (api) => ({
    presets: ["babel-preset-expo"],
    // Jest runs CommonJS, where `import()` has to become a `require`.
    plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
    overrides: [
        { test: (file) => LARGE_INDEX.test(file), presets: [["babel-preset-expo", LAZY]] }
    ]
});
