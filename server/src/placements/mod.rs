//! The results of placement practice on the manikin.

pub mod routes;
