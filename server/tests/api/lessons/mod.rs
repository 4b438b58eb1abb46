mod curriculum;
mod problems;
mod routes;
