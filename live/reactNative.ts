// Replaces React Native under Node, so that requests go out as a phone's do.
export const Platform = {OS: 'ios'};
