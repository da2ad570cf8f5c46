// After the commonest rules of GitHub's Linguist. The API does not say which files it folds.
const GENERATED = [
  /\.(lock|lockb|lockfile)$/,
  /(^|\/)(package-lock\.json|npm-shrinkwrap\.json|pnpm-lock\.yaml|packages\.lock\.json)$/,
  /(^|\/)(go\.sum|go\.work\.sum|Package\.resolved|\.terraform\.lock\.hcl)$/,
  /[.-]min\.(js|css)$|\.(js|css)\.map$/,
  /\.pb\.(go|cc|h|swift)$|_pb2(_grpc)?\.pyi?$|\.(g|freezed)\.dart$/,
  /[._](generated|designer)\.[\w.]+$/i,
  /(^|\/)(node_modules|__generated__|Pods|\.yarn\/releases)\//,
];

/** True for lock files and other files that tools write. */
export function isGenerated(path: string): boolean {
  return GENERATED.some(pattern => pattern.test(path));
}
