// Prints the position of each syntax error in the Swift files given as arguments.
// check-native-syntax installs the parser outside the project and sets NODE_PATH.
const { readFileSync } = require('node:fs');

const Parser = require('tree-sitter');
const swiftGrammar = require('tree-sitter-swift');

function findErrorNodes(node) {
  if (node.type === 'ERROR' || node.isMissing) return [node];
  if (!node.hasError) return [];
  const childErrors = node.children.flatMap(findErrorNodes);
  return childErrors.length > 0 ? childErrors : [node];
}

const parser = new Parser();
parser.setLanguage(swiftGrammar);

for (const path of process.argv.slice(2)) {
  const source = readFileSync(path, 'utf8');
  const tree = parser.parse(source, undefined, { bufferSize: source.length + 1 });
  for (const { startPosition } of findErrorNodes(tree.rootNode)) {
    console.error(`${path}:${startPosition.row + 1}:${startPosition.column + 1}: Swift syntax error`);
    process.exitCode = 1;
  }
}
