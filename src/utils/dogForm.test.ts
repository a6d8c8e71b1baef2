import { createDog } from '../../test/fixtures/records';
import { createNewDogValues, findDogChanges } from './dogForm';

function createDogsWithDefaults(dogCount) {
  const dogs = [];
  while (dogs.length < dogCount) {
    dogs.push(createDog(createNewDogValues(dogs)));
  }
  return dogs;
}

describe('createNewDogValues', () => {
  test('gives the first 6 dogs distinct coats', () => {
    expect(new Set(createDogsWithDefaults(6).map(dog => dog.coat)).size).toBe(6);
  });

  test('gives the first 18 dogs distinct appearances', () => {
    expect(new Set(createDogsWithDefaults(18).map(dog => dog.coat + dog.earShape)).size).toBe(18);
  });

  test('repeats the first appearance once all are used', () => {
    expect(createNewDogValues(createDogsWithDefaults(18))).toMatchObject({
      earShape: 'floppy',
      coat: 'golden',
    });
  });
});

describe('findDogChanges', () => {
  test('ignores surrounding whitespace', () => {
    expect(findDogChanges(createDog(), createDog({ name: 'Biscuit ' }))).toBeNull();
  });

  test('includes cleared notes', () => {
    expect(findDogChanges(createDog({ notes: 'Shy' }), createDog())).toEqual({ notes: '' });
  });
});
