// Read once: asking during a render would make the browser restyle the page.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export default function useTextScale() {
    return scale;
}
