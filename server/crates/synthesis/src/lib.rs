//! Renders auscultation sounds and their annotations from recipes.
