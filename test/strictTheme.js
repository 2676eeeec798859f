// With no type checker, a name that the theme lacks would silently draw in black.
jest.mock("@/utils/theme", () => {
    const strict = (values) =>
        new Proxy(values, {
            get: (_, name) => {
                if (name in values) return values[name];
                throw new Error(`The theme has no "${String(name)}"`);
            }
        });
    const { colors, fonts, sizes, ...rest } = jest.requireActual("@/utils/theme");
    return {
        ...rest,
        colors: strict(colors),
        fonts: strict(fonts),
        sizes: strict(sizes)
    };
});
