//! Institutions, their licenses and the seats on them.

pub mod seats;
