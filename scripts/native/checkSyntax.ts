import { extname } from 'node:path';
import plist from 'plist';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { ANDROID_MAIN, IOS_APP, listFiles, readText, readXml } from './project';

const GRAMMARS: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

function findErrorNode(node: Node): Node {
  const child = node.children.find(candidate => candidate?.hasError);
  return child && !node.isError ? findErrorNode(child) : node;
}

async function checkSourceFile(path: string): Promise<string[]> {
  const grammarPath = `node_modules/tree-sitter-wasms/out/tree-sitter-${GRAMMARS[extname(path)]}.wasm`;
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  const root = parser.parse(readText(path))?.rootNode;
  return root?.hasError
    ? [`${path}:${findErrorNode(root).startPosition.row + 1} has a syntax error.`]
    : [];
}

function checkXmlFile(path: string): string[] {
  try {
    if (readXml(path).documentElement?.tagName === 'plist') {
      plist.parse(readText(path));
    }
    return [];
  } catch (error) {
    return [`${path} is malformed: ${error}`];
  }
}

function listNativeFiles(namePattern: RegExp): string[] {
  return [ANDROID_MAIN, IOS_APP, 'ios/StoreBilling', 'ios/Ridgetine.xcodeproj', 'modules'].flatMap(
    directory => listFiles(directory, namePattern),
  );
}

export async function checkSyntax(): Promise<string[]> {
  await Parser.init();
  const problems = listNativeFiles(
    /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/,
  ).flatMap(checkXmlFile);
  for (const path of listNativeFiles(/\.(kt|swift)$/)) {
    problems.push(...(await checkSourceFile(path)));
  }
  return problems;
}
