import { sortByKey } from '../../sortByKey';
import { LimitError, MAX_BODY_BYTES } from '../limits';

const ANCHORS = /[\s[{,]&([^\s,[\]{}]+)/g;
const ALIASES = /[\s[{,]\*([^\s,[\]{}]+)/g;
const MAX_ANCHOR_COUNT = 100_000;

interface Definition {
  /** YAML text with one top-level key. */
  text: string;
  order: number;
  dependencies: Set<Definition>;
}

/** Lets a part of a YAML document be parsed without the rest, but with its anchors. */
export class AnchorIndex {
  private readonly definitionsByName = new Map<string, Definition>();
  private definitionCount = 0;
  private returnedLength = 0;

  /** Records the anchors of `text`, which has one top-level key, in document order. */
  addDefinitions(text: string): void {
    let definition: Definition | undefined;
    for (const [, name = ''] of text.matchAll(ANCHORS)) {
      definition ??= {
        text,
        order: this.definitionCount++,
        dependencies: this.findDependencies(text),
      };
      this.definitionsByName.set(name, definition);
      if (this.definitionsByName.size > MAX_ANCHOR_COUNT) {
        throw new LimitError('body_too_large');
      }
    }
  }

  /** Returns the YAML text that defines each alias of `text`. */
  getPreamble(text: string): string {
    const definitions = this.findDependencies(text);
    // A Set also iterates over the members that are added meanwhile.
    for (const definition of definitions) {
      definition.dependencies.forEach(dependency =>
        definitions.add(dependency),
      );
      this.returnedLength += definition.text.length;
    }
    if (this.returnedLength > MAX_BODY_BYTES) {
      throw new LimitError('body_too_large');
    }
    return sortByKey([...definitions], ({ order }) => order)
      .map(definition => `${definition.text}\n`)
      .join('');
  }

  private findDependencies(text: string): Set<Definition> {
    const definitions = new Set<Definition>();
    for (const [, name = ''] of text.matchAll(ALIASES)) {
      const definition = this.definitionsByName.get(name);
      if (definition) {
        definitions.add(definition);
      }
    }
    return definitions;
  }
}
