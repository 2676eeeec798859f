// Unlike a View, a DOM element shrinks when its row is short of space.
const FIXED_SIZE = { flexShrink: 0 };

/** Plain DOM, so that the web launch does not load react-native-svg. */
const Drawing = ({ layers, ...box }) => (
    <svg
        strokeLinecap="round"
        strokeLinejoin="round"
        style={FIXED_SIZE}
        aria-hidden
        {...box}
    >
        {layers.map((layer, index) => (
            <path key={index} {...layer} />
        ))}
    </svg>
);

export default Drawing;
