mod access;
mod receiving;
