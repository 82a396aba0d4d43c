import ts from 'typescript';
import { expect, test } from 'vitest';

const sourcesByPath = import.meta.glob(
  ['../../mobile/src/strings/*.ts', '../../mobile/widgets/*.tsx', '!**/*.test.*'],
  { query: '?raw', import: 'default', eager: true },
);

/** Reads the syntax tree, so that the templates inside formatting functions are covered too. */
function listLiteralTexts(node) {
  if (ts.isImportDeclaration(node)) return [];
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
    return [node.text];
  return node.getChildren().flatMap(listLiteralTexts);
}

const texts = Object.entries(sourcesByPath).flatMap(([filePath, source]) =>
  listLiteralTexts(ts.createSourceFile(filePath, source, ts.ScriptTarget.Latest, true)),
);

test('the scan finds the strings of the app', () => {
  expect(texts).toContain('Nothing planned — add one thing.');
});

test('no user-facing text has an exclamation mark', () => {
  expect(texts.filter((text) => text.includes('!'))).toEqual([]);
});

test('no user-facing text has a developer word or a word that keeps score', () => {
  expect(
    texts.filter((text) => /\b(emulator|stand-in|demo|uid|overdue|streak|score)\b/i.test(text)),
  ).toEqual([]);
});
