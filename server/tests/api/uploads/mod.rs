mod access;
mod expiry;
mod receiving;
