declare module 'plist' {
  export function parse(xml: string): Record<string, unknown>;
}

declare module 'xcode' {
  export interface XcodeObject {
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    files?: { value: string }[];
  }

  /** Objects by class and ID. A key that ends in `_comment` holds a string. */
  export type XcodeObjects = Record<string, Record<string, XcodeObject>>;

  export function project(path: string): {
    parseSync(): { hash: { project: { objects: XcodeObjects } } };
  };
}
