import type { Species } from '@fishing-permits/domain/schemas/guides';

/** Species that anglers take for one another. */
const GROUPS = [
  ['Perca fluviatilis', 'Sander lucioperca', 'Gymnocephalus cernua'],
  ['Rutilus rutilus', 'Scardinius erythrophthalmus', 'Leuciscus idus'],
  ['Leuciscus idus', 'Squalius cephalus', 'Leuciscus aspius', 'Leuciscus leuciscus'],
  ['Abramis brama', 'Blicca bjoerkna', 'Ballerus ballerus', 'Vimba vimba'],
  ['Cyprinus carpio', 'Carassius carassius'],
  ['Salmo salar', 'Salmo trutta', 'Oncorhynchus mykiss'],
  ['Salvelinus alpinus', 'Salvelinus fontinalis', 'Salvelinus namaycush'],
  ['Coregonus lavaretus', 'Thymallus thymallus'],
  ['Coregonus lavaretus', 'Coregonus albula'],
  ['Coregonus albula', 'Alburnus alburnus', 'Osmerus eperlanus'],
  ['Lota lota', 'Silurus glanis'],
  ['Gasterosteus aculeatus', 'Pungitius pungitius'],
];

export function lookalikesOf({ latinName }: Species, all: Species[]): Species[] {
  const names = GROUPS.filter((group) => group.includes(latinName)).flat();
  return all.filter((other) => other.latinName !== latinName && names.includes(other.latinName));
}
