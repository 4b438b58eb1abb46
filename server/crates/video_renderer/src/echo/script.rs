//! The format of `scripts/echoes/` and `scripts/views/`.
//!
//! Lengths are centimeters, with the probe at the origin and y pointing away from it. Angles are
//! degrees clockwise from the screen's right. A `motion` is the displacement at end-systole.

use std::collections::BTreeMap;
use std::path::Path;

use anyhow::{Context, Result};
use glam::Vec2;
use serde::Deserialize;
use toml::{Table, Value};

use super::cycle::Timing;
use crate::files::read_toml;

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct EchoScript {
    pub title: String,
    pub position: u32,
    #[serde(default)]
    pub is_free: bool,
    pub view_name: String,
    pub summary: String,
    pub transcript: Vec<String>,
    /// The first sound is the video's audio track.
    pub sound_ids: Vec<String>,
    /// The poster's time, as a fraction of the beat.
    pub poster_phase: f32,
    pub depth: f32,
    /// Turns the heart about the probe, before `offset` moves it.
    #[serde(default)]
    pub rotation: f32,
    #[serde(default)]
    pub offset: Vec2,
    /// Scales every `motion`.
    pub contractility: f32,
    /// Amplitude, in degrees, of the swing of a heart that floats in an effusion.
    #[serde(default)]
    pub swing: f32,
    /// Closed chains of wall names that enclose blood or fluid.
    pub outlines: Vec<Vec<String>>,
    /// Tissue outside the outlines, as `[x, y, x radius, y radius, brightness]`.
    pub backdrop: Vec<[f32; 5]>,
    pub walls: BTreeMap<String, Wall>,
    pub leaflets: BTreeMap<String, Leaflet>,
    pub labels: BTreeMap<String, Vec2>,
    #[serde(default)]
    pub deformations: Vec<Deformation>,
    /// The color Doppler region as `[first angle, last angle, first depth, last depth]`; angle 0 is the center line.
    pub color_box: [f32; 4],
    pub jets: Vec<Jet>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Wall {
    /// Spline nodes as `[x, y, thickness, brightness, x motion, y motion, systolic thickening]`, clockwise.
    pub nodes: Vec<[f32; 7]>,
    /// Added to every node's thickness.
    #[serde(default)]
    pub hypertrophy: f32,
    /// Brightness of the pericardium along the outer edge.
    #[serde(default)]
    pub pericardium: f32,
    /// A hole, as the fractions of the wall's length where it starts and ends.
    pub defect: Option<[f32; 2]>,
    /// Whether the wall ignores the swing and the deformations.
    #[serde(default)]
    pub is_fixed: bool,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Leaflet {
    pub hinge: Anchor,
    pub length: f32,
    pub thickness: f32,
    pub brightness: f32,
    pub timing: Timing,
    /// Direction of the leaflet's three segments, from the hinge to the tip.
    pub closed: [f32; 3],
    pub open: [f32; 3],
    /// The pose of a leaflet that prolapses or swings forward in late systole.
    pub late_systolic: Option<[f32; 3]>,
    /// Amplitude, in degrees, of the open leaflet's vibration.
    #[serde(default)]
    pub flutter: f32,
}

/// A point that moves with the heart, as `[x, y, x motion, y motion]`.
#[derive(Clone, Copy, Deserialize)]
pub struct Anchor(pub [f32; 4]);

/// Stretches and shifts the tissue within about `radius` of `center`.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Deformation {
    pub center: Vec2,
    pub radius: f32,
    #[serde(default)]
    pub stretch: Vec2,
    #[serde(default)]
    pub shift: Vec2,
    pub timing: Timing,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Jet {
    pub orifice: Anchor,
    pub direction: f32,
    pub timing: Timing,
    /// Peak velocity in m/s.
    pub velocity: f32,
    pub length: f32,
    /// Half-width at the orifice and at the far end.
    pub widths: [f32; 2],
    /// Extent of the flow that converges on the orifice.
    pub convergence: f32,
    /// Relative change of the jet at peak inspiration.
    #[serde(default)]
    pub inspiratory_gain: f32,
}

impl EchoScript {
    pub fn load(scripts_directory: &Path, path: &Path) -> Result<Self> {
        read_extended_table(scripts_directory, path)?
            .try_into()
            .with_context(|| format!("invalid script {}", path.display()))
    }
}

/// Reads `path` on top of the view that its `extends` key names.
fn read_extended_table(scripts_directory: &Path, path: &Path) -> Result<Table> {
    let mut table: Table = read_toml(path)?;
    let Some(Value::String(view_id)) = table.remove("extends") else {
        return Ok(table);
    };
    let mut base = read_extended_table(
        scripts_directory,
        &scripts_directory.join(format!("views/{view_id}.toml")),
    )?;
    merge_tables(&mut base, table);
    Ok(base)
}

fn merge_tables(base: &mut Table, overrides: Table) {
    for (key, value) in overrides {
        match (base.get_mut(&key), value) {
            (Some(Value::Table(base_table)), Value::Table(table)) => {
                merge_tables(base_table, table)
            }
            (_, value) => {
                base.insert(key, value);
            }
        }
    }
}
