import { joinNames } from './text';

/** The longest list of names that leaves a title on one or two lines. */
const MAX_NAMES_LENGTH = 18;

/** A noun phrase for one or more dogs, with the forms that must agree with it. */
interface DogPhrase {
  text: string;
  isPlural: boolean;
  /** text followed by "is" or "are". */
  withVerb: string;
}

function createPhrase(names: string[], countText: string): DogPhrase {
  const isPlural = names.length > 1;
  const joinedNames = joinNames(names);
  const text = isPlural && joinedNames.length > MAX_NAMES_LENGTH ? countText : joinedNames;
  return { text, isPlural, withVerb: `${text} ${isPlural ? 'are' : 'is'}` };
}

export function getNames(dogs: { name: string }[]): string[] {
  return dogs.map(dog => dog.name);
}

/** "Rex", "Rex and Luna" or "5 dogs". */
export function createNeighborPhrase(names: string[]): DogPhrase {
  return createPhrase(names, `${names.length} dogs`);
}

/** "Biscuit", "Biscuit and Olive" or "5 of your dogs". */
export function createOwnPhrase(names: string[]): DogPhrase {
  return createPhrase(names, `${names.length} of your dogs`);
}

/** "Biscuit", "Biscuit and Olive" or "your dogs", where a count would read as a quota. */
export function createUncountedPhrase(names: string[]): DogPhrase {
  return createPhrase(names, 'your dogs');
}
