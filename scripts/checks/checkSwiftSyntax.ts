// Parses the Swift sources. This finds syntax errors only; types need Xcode.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { test } from 'node:test';

interface SyntaxNode {
  readonly hasError: boolean;
  readonly children: readonly SyntaxNode[];
  readonly startPosition: { readonly row: number };
}

// `.ci/run` installs the parser, a native addon, apart from the app's dependencies.
const requireTool = createRequire(resolve('.cache/swift-parser/package.json'));
const Parser = requireTool('tree-sitter');
const parser = new Parser();
parser.setLanguage(requireTool('tree-sitter-swift'));

function listErrorLineNumbers(node: SyntaxNode): number[] {
  if (!node.hasError) return [];
  const nestedLineNumbers = node.children.flatMap(listErrorLineNumbers);
  return nestedLineNumbers.length > 0 ? nestedLineNumbers : [node.startPosition.row + 1];
}

for (const path of globSync('modules/*/ios/**/*.swift')) {
  test(`${path} has no syntax error`, () => {
    const { rootNode } = parser.parse(readFileSync(path, 'utf8'));

    assert.deepEqual(listErrorLineNumbers(rootNode), []);
  });
}
