// What Android's widget picker shows. Bars stand for words, so one picture serves every
// language. Drawing them needs the Noto Color Emoji font, which Android has too.

const text = (x, y, size, content) =>
    `<text x="${x}" y="${y}" font-size="${size}" fill="white"
        font-family="sans-serif, Noto Color Emoji">${content}</text>`;

const bar = (x, y, width, colour = "#aab4c5") =>
    `<rect x="${x}" y="${y - 4.5}" width="${width}" height="4" rx="2" fill="${colour}"/>`;

const summary = (width) => `
    <rect width="${width}" height="64" rx="9" fill="#101a2e"/>
    ${text(7, 29, 14, "⛅ 12°")}${text(7, 46, 10, "🧥")}${bar(23, 45, 27)}`;

const periods = ["10° 🧥", "23° 👕", "15° 🧥"].map((figures, row) => {
    const y = 18 + row * 11;
    return bar(64, y, 17) + text(84, y, 7, figures) + bar(108, y, 14);
});

export default [
    { file: "assets/widget-small", size: 330, art: summary(64) },
    {
        file: "assets/widget-medium",
        size: 330,
        aspect: 2,
        art: summary(128) + periods.join("") + bar(64, 52, 22, "#ffe27a")
    }
];
