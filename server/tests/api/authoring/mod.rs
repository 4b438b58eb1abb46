mod copies;
mod drafts;
mod references;
