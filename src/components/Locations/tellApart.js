const coordinatesOf = ({ lat, lon }) => `${lat.toFixed(2)}° ${lon.toFixed(2)}°`;

// `descriptions` run from short to long. The first that no namesake shares is taken.
const tellApart = (descriptions) => (place, places) => {
    const namesakes = places.filter(
        (other) => other !== place && other.name === place.name
    );
    const describe = descriptions.find((parts) =>
        namesakes.every((other) => `${parts(other)}` !== `${parts(place)}`)
    );
    return describe?.(place) ?? [...descriptions.at(-1)(place), coordinatesOf(place)];
};

/** `(result, results)` to the parts of the line under a search result's name. */
export const areaOfResult = tellApart([
    ({ region, country }) => [region, country],
    ({ district, region, country }) => [district, region, country]
]);

/** The same for a saved place, which needs none unless another has its name. */
export const areaOfSaved = tellApart([() => [], ({ area }) => [area]]);
