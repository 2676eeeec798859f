/** Adds a file, by its path from `ios/`, to one build phase of each named Xcode target. */
module.exports = (project, { path, type, targets, phaseOf }) => {
    const { mainGroup, targets: allTargets } = project.rootObject.props;
    const fileRef =
        mainGroup.props.children.find((child) => child.props.path === path) ??
        mainGroup.createFile({ path, lastKnownFileType: type, sourceTree: "<group>" });
    for (const name of targets) {
        const target = allTargets.find(({ props }) => props.name === name);
        phaseOf(target).ensureFile({ fileRef });
    }
};
