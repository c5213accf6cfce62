import entries from '../../assets/library.json';
import { indexLibrary, type Library, type LibraryEntry } from '../domain/library';

let index: Library | undefined;

/** Indexed on first use, which keeps it out of the launch. */
export const bundledLibrary = (): Library => (index ??= indexLibrary(entries as LibraryEntry[]));
