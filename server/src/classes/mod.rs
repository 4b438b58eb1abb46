//! Classes and their rosters: join codes, invitations and live updates.

pub mod access;
mod archive;
mod change_socket;
pub mod changes;
mod invitation_mail;
mod invitation_routes;
pub mod invitations;
mod join_lookup;
mod joining;
pub mod poll;
pub mod queries;
pub mod roster;
mod roster_import;
pub mod routes;
