//! Codes that people type, and secret tokens that they receive in links.

use rand::seq::IndexedRandom;
use sha2::{Digest, Sha256};

/// Has no 0, 1, I, L or O, which look like each other.
const CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_GROUP_LENGTH: usize = 4;
const TOKEN_BYTES: usize = 32;

pub fn generate_code(length: usize) -> String {
    let mut rng = rand::rng();
    let characters = (0..length).filter_map(|_| CODE_ALPHABET.choose(&mut rng));
    characters.map(|&character| char::from(character)).collect()
}

/// Ignores case, spaces and hyphens in a typed code.
pub fn normalize_code(code: &str) -> String {
    code.replace(
        |character: char| character.is_whitespace() || character == '-',
        "",
    )
    .to_uppercase()
}

/// Separates groups of four characters with hyphens, for reading.
pub fn format_code(code: &str) -> String {
    let groups = code
        .as_bytes()
        .chunks(CODE_GROUP_LENGTH)
        .map(String::from_utf8_lossy);
    groups.collect::<Vec<_>>().join("-")
}

pub fn generate_token() -> String {
    hex::encode(rand::random::<[u8; TOKEN_BYTES]>())
}

/// The form in which a token is stored and looked up.
pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalize_code_ignores_case_spaces_and_hyphens() {
        assert_eq!(normalize_code(" ab2c-D3 ef "), "AB2CD3EF");
    }

    #[test]
    fn generate_code_avoids_look_alike_characters() {
        assert!(!generate_code(10_000).contains(['0', '1', 'I', 'L', 'O']));
    }
}
