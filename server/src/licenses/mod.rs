//! Institutions, their licenses and the seats on them.

mod administration;
pub mod cli;
mod invitation_acceptance;
mod invitation_routes;
mod invitations;
mod license;
pub mod ownership;
mod redemption;
mod seat_holders;
pub mod seats;
mod staff;

use crate::http::ApiRouter;

pub fn build_router() -> ApiRouter {
    administration::build_router()
        .merge(invitation_acceptance::build_router())
        .merge(invitation_routes::build_router())
        .merge(ownership::build_router())
        .merge(redemption::build_router())
        .merge(seat_holders::build_router())
}
