export type Question = { type: 'structure' } | { type: 'pages'; pages: number[] };

/** What the app offers the web view. Bytes travel as base64. */
export interface Bridge {
  /** The file's bytes from `offset` on, a piece at a time, and '' at its end. */
  readFile: (offset: number) => Promise<string>;
  readCMap: (filename: string) => Promise<string>;
  /** Null says that the file cannot be read. */
  onAnswer: (id: number, answer: unknown) => Promise<void>;
}

export interface Asked {
  id: number;
  question: Question;
}
