//! Measures the rendered samples of the recipes in `content/recipes`, over several seeds.

mod annotations;
mod bowel;
mod breath_sounds;
mod bruits;
mod catalog;
mod encoding;
mod extra_sounds;
mod heart_sounds;
mod lung_sounds;
mod maneuvers;
mod murmurs;
mod parameters;
mod patients;
mod recorded_ranges;
mod rhythms;
mod support;
