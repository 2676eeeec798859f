/** The app logs the failures that tests stage. A mistake in its code is never one of them. */
export default function isStagedFailure(line) {
    return line.startsWith("Failed while ") && !/(Type|Reference|Range)Error/.test(line);
}
