mod linkability;
mod plaintext;
