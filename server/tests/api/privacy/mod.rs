mod columns;
mod linkability;
mod plaintext;
