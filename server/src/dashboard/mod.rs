//! What an educator reads about a class's work: the grid, each question, and each attempt.

mod acceptance;
mod grid;
mod queries;
mod questions;
mod results;
mod review;

use crate::http::ApiRouter;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .merge(acceptance::build_router())
        .merge(grid::build_router())
        .merge(questions::build_router())
        .merge(review::build_router())
}
