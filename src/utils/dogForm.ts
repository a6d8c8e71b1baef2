import type { Coat, Dog, EarShape } from '../types/api';

export type DogFormValues = Pick<Dog, 'name' | 'reactivity' | 'notes' | 'earShape' | 'coat'>;

export const EAR_SHAPES: EarShape[] = ['floppy', 'pointed', 'folded'];
export const COAT_NAMES: Coat[] = ['golden', 'brown', 'black', 'white', 'gray', 'patched'];

/** Prefers an unused coat, which tells small avatars apart better than ears do. */
function findUnusedAppearance(dogs: Dog[]): Pick<Dog, 'earShape' | 'coat'> {
  const appearances = EAR_SHAPES.flatMap(earShape => COAT_NAMES.map(coat => ({ earShape, coat })));
  const unusedAppearances = appearances.filter(
    ({ earShape, coat }) => !dogs.some(dog => dog.earShape === earShape && dog.coat === coat),
  );
  return (
    unusedAppearances.find(({ coat }) => !dogs.some(dog => dog.coat === coat)) ??
    unusedAppearances.at(0) ??
    appearances[0]
  );
}

export function createNewDogValues(householdDogs: Dog[]): DogFormValues {
  return { name: '', reactivity: 'medium', notes: '', ...findUnusedAppearance(householdDogs) };
}

/** Picks the form's fields and trims their text. */
export function normalizeDogValues({
  name,
  reactivity,
  notes,
  earShape,
  coat,
}: DogFormValues): DogFormValues {
  return { name: name.trim(), reactivity, notes: notes.trim(), earShape, coat };
}

/** Returns the fields of values that differ from baseValues, or null when none does. */
export function findDogChanges(
  baseValues: DogFormValues,
  values: DogFormValues,
): Partial<DogFormValues> | null {
  const changedEntries = Object.entries(normalizeDogValues(values)).filter(
    ([field, value]) => value !== baseValues[field as keyof DogFormValues],
  );
  return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
}
