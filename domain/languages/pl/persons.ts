import { plainSpelling, wordList } from '@/domain/recogniser/spelling';

const SUFFIXES = `arz ark [ae]cz erz nik niczk [iy]st er or [ae]nt owiec owc [ae]wc [aoó]rc [ao]dc czyn ciel log lożk
  eut usz tyk mistrz graf man owar`;

const ROOTS = `elektryk elektryczk hydraulik opiekun cieśl krawiec niani niańk listonosz szef szewc drwal kowal kuchcik
  hostess stewardess? steward goniec bosman kapitan chemik grafik ceramik sztygar ekspert adwokat prezes gospodyni
  gosposi strażak rybak lokaj stróż detektyw chirurg diagnost przedszkolank pedagog kosmetyczk dietetyczk logoped
  budowlan(?:iec|c) architekt geodet zdun agronom pastuch`;

/** Jobs that are declined like adjectives. */
const ADJECTIVES = `krawcow księgow pokojow szefow bufetow wózkow hakow wagow motornicz manewrow dyżurn nastawnicz
  zwrotnicz suwnicow dźwigow piecow budownicz aparatow krojcz kadrow salow sprzątając woźn parkingow położn noszow
  miernicz koparkow leśnicz gajow oborow stajenn ciastow`;

/** Things and other people whose names end like a job's. */
const NO_JOBS = `komputer skaner stapler sztapler laser lager rower kontener traktor ciągnik kopark tokark zmywark
  spawark ładowark klient pacjent pasażer dokument element numer piłkarz koszykarz kolarz`;

const anyOf = (words: string): string => `(?:${wordList(plainSpelling(words)).join('|')})`;

export const PERSON = new RegExp(
  `^(?!${anyOf(NO_JOBS)}(?!.*[iy]st))(?:(?:.{2,}${anyOf(SUFFIXES)}|${anyOf(ROOTS)})k?(?:i?em|[aeiy])?|${anyOf(ADJECTIVES)}(?:a|ym?))$`,
);
