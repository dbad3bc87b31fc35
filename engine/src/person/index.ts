export { checkReferencePhoto } from './checkReferencePhoto';
export { Region, type PersonReading } from './reading';
export { readPerson } from './readPerson';
