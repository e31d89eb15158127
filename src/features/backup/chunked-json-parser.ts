/** Containers at this depth, such as the elements of `{ "games": [...] }`, are parsed one by one. */
const ELEMENT_DEPTH = 3;

function isEscaped(text: string, index: number): boolean {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') backslashCount++;
  return backslashCount % 2 === 1;
}

/** Returns the index of the quote that closes the string opened at `startIndex`, or -1. */
function findStringEnd(text: string, startIndex: number): number {
  let index = text.indexOf('"', startIndex + 1);
  while (index !== -1 && isEscaped(text, index)) index = text.indexOf('"', index + 1);
  return index;
}

/**
 * Gives the result of JSON.parse for text that arrives in chunks, without one long call. It only locates brackets
 * and leaves all parsing to JSON.parse, because a tokenizer in JavaScript is several times slower on Hermes.
 */
export class ChunkedJsonParser {
  /** The document, with each element replaced by `[index]`, its index in `elements`. */
  private outline = '';
  private readonly elements: unknown[] = [];
  private pendingText = '';
  private scanIndex = 0;
  private depth = 0;

  /** True while a bracket is open. */
  get isIncomplete(): boolean {
    return this.depth > 0;
  }

  /** Throws a SyntaxError for an invalid element. */
  write(chunk: string): void {
    const text = this.pendingText + chunk;
    let consumedLength = 0;
    let index = this.scanIndex;
    for (; index < text.length; index++) {
      const character = text[index];
      if (character === '"') {
        const endIndex = findStringEnd(text, index);
        if (endIndex === -1) break;
        index = endIndex;
      } else if ((character === '{' || character === '[') && ++this.depth === ELEMENT_DEPTH) {
        this.outline += `${text.slice(consumedLength, index)}[${this.elements.length}]`;
        consumedLength = index;
      } else if ((character === '}' || character === ']') && this.depth-- === ELEMENT_DEPTH) {
        this.elements.push(JSON.parse(text.slice(consumedLength, index + 1)));
        consumedLength = index + 1;
      }
    }
    this.pendingText = text.slice(consumedLength);
    this.scanIndex = index - consumedLength;
  }

  /** Returns the document. Throws a SyntaxError if it is invalid. */
  end(): unknown {
    const document: unknown = JSON.parse(this.outline + this.pendingText);
    for (const container of Object.values(document ?? {})) {
      if (typeof container !== 'object' || container === null) continue;
      for (const [key, value] of Object.entries(container)) {
        if (Array.isArray(value)) container[key] = this.elements[value[0]];
      }
    }
    return document;
  }
}
