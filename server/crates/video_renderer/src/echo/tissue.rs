//! Forms the grayscale image from point scatterers.
//!
//! Each scatterer keeps its phase and its position within its wall, so the interference pattern
//! (speckle) moves with the tissue.

use std::f32::consts::TAU;

use glam::Vec2;

use super::pose::{Pose, RIBBON_SECTION_COUNT, Section};
use super::script::Wall;
use super::sector::{
    BEAM_COUNT, CELL_COUNT, Sector, blur_grid, convert_polar_to_point, find_cell_weights,
};
use crate::canvas::{Canvas, Ink};
use crate::curves::{compute_gaussian, ease_between, hash_to_unit, sample_noise};

const WALL_SCATTERER_COUNT: u32 = 3600;
const LEAFLET_SCATTERER_COUNT: u32 = 260;
const PERICARDIUM_THICKNESS: f32 = 0.3;
const BLOOD_AMPLITUDE: f32 = 0.04;
/// Point spread function, in beams and range cells.
const BEAM_RADIUS: f32 = 2.9;
const PULSE_RADIUS: f32 = 1.7;
/// The share of the incoherent image in the result, which stands for a scanner's speckle reduction.
const SMOOTHING: f32 = 0.52;
/// The haze that bright tissue casts beside itself.
const SIDE_LOBE_GAIN: f32 = 0.13;
const COHERENT_GAIN: f32 = 7.2;

pub struct TissueImage {
    /// Gray level of each grid cell, from 0 to 1.
    pub gray_levels: Vec<f32>,
    /// How much of each grid cell is blood, from 0 to 1.
    pub blood_fractions: Vec<f32>,
}

/// Per grid cell: the summed complex echo and the summed power of its scatterers.
struct EchoField {
    sector: Sector,
    real: Vec<f32>,
    imaginary: Vec<f32>,
    power: Vec<f32>,
}

/// Amplitude of the tissue around the heart in each grid cell.
pub fn build_backdrop(patches: &[[f32; 5]], sector: Sector) -> Vec<f32> {
    (0..CELL_COUNT)
        .map(|cell_index| {
            let (angle, depth) = sector.get_polar_position(cell_index);
            let point = convert_polar_to_point(angle, depth);
            let brightness: f32 = patches
                .iter()
                .map(|&[x, y, x_radius, y_radius, brightness]| {
                    brightness
                        * compute_gaussian(
                            ((point - Vec2::new(x, y)) / Vec2::new(x_radius, y_radius)).length(),
                        )
                })
                .sum();
            let layers = sample_noise(Vec2::new(point.x * 0.45, depth * 2.4), 1);
            (0.06 + brightness) * (0.6 * layers + 0.4 * sample_noise(point * 0.8, 2)).exp()
        })
        .collect()
}

pub fn form_tissue_image(
    pose: &Pose,
    sector: Sector,
    backdrop: &[f32],
    frame_seed: u32,
) -> TissueImage {
    let mut field = EchoField {
        sector,
        real: vec![0.0; CELL_COUNT],
        imaginary: vec![0.0; CELL_COUNT],
        power: vec![0.0; CELL_COUNT],
    };
    for (seed, wall) in (0..).zip(pose.script.walls.values()) {
        field.add_wall(wall, &pose.build_wall(wall), seed);
    }
    for (seed, leaflet) in (100..).zip(pose.script.leaflets.values()) {
        field.add_ribbon(
            &pose.build_leaflet(leaflet),
            LEAFLET_SCATTERER_COUNT,
            seed,
            |_, _| 1.35,
        );
    }
    let cavity = rasterize_outlines(pose, sector);
    let blood_fractions = blur_grid(&field.power, BEAM_RADIUS, PULSE_RADIUS)
        .iter()
        .zip(&cavity)
        .map(|(power, cavity)| cavity * (1.0 - ease_between(0.16, 0.42, power.sqrt())))
        .collect();
    let side_lobe_power = blur_grid(&field.power, 4.5 * BEAM_RADIUS, 4.0 * PULSE_RADIUS);
    let surroundings = (0..CELL_COUNT).map(|index| {
        backdrop[index] * (1.0 - 0.85 * cavity[index])
            + SIDE_LOBE_GAIN * side_lobe_power[index].sqrt()
    });
    field.add_surroundings(surroundings, pose.get_contraction(), frame_seed);
    TissueImage {
        gray_levels: field.detect_envelope(),
        blood_fractions,
    }
}

impl EchoField {
    fn add_wall(&mut self, wall: &Wall, sections: &[Section], seed: u32) {
        let [defect_start, defect_end] = wall.defect.unwrap_or_default();
        self.add_ribbon(sections, WALL_SCATTERER_COUNT, seed, |along, across| {
            if (defect_start..defect_end).contains(&along) {
                return 0.0;
            }
            let texture = (0.55 * sample_noise(Vec2::new(along * 20.0, across * 1.6), seed)).exp();
            let endocardium = 1.0 + 0.5 * compute_gaussian((across.abs() - 0.85) / 0.2);
            0.64 * texture * endocardium
        });
        if wall.pericardium > 0.0 {
            let pericardium: Vec<Section> = sections
                .iter()
                .map(|section| Section {
                    center: section.center
                        + section.normal * (section.thickness + PERICARDIUM_THICKNESS) / 2.0,
                    thickness: PERICARDIUM_THICKNESS,
                    brightness: wall.pericardium * section.brightness.min(1.0),
                    ..*section
                })
                .collect();
            self.add_ribbon(&pericardium, WALL_SCATTERER_COUNT / 3, seed + 50, |_, _| {
                1.0
            });
        }
    }

    /// `get_gain` takes a scatterer's position along (0 to 1) and across (-1 to 1) the ribbon.
    fn add_ribbon(
        &mut self,
        sections: &[Section],
        scatterer_count: u32,
        seed: u32,
        get_gain: impl Fn(f32, f32) -> f32,
    ) {
        let segment_count = (RIBBON_SECTION_COUNT - 1) as f32;
        let unit_cell_area = self.sector.get_unit_cell_area();
        for index in 0..scatterer_count {
            let along = (index as f32 + 0.5) / scatterer_count as f32;
            // The second term feathers the edges.
            let across = 2.0 * hash_to_unit(index, 0, seed) - 1.0
                + 2.6 * (hash_to_unit(index, 2, seed) - 0.5).powi(3);
            let position = along * segment_count;
            let (start, end) = (
                &sections[position as usize],
                &sections[position as usize + 1],
            );
            let trabeculation =
                1.0 + 0.35 * sample_noise(Vec2::new(along * 18.0, across.signum()), seed + 7);
            let thickness = start.thickness * trabeculation;
            let point = start.center.lerp(end.center, position.fract())
                + start.normal * across * thickness / 2.0;
            // A surface that faces the beam returns more than one that runs along it.
            let incidence = 0.76 + 0.45 * start.normal.dot(point.normalize_or_zero()).powi(2);
            let area = start.center.distance(end.center) * segment_count * thickness
                / scatterer_count as f32;
            let cell_coverage = area / (unit_cell_area * point.length().max(1.0));
            let dropout = (0.4 * sample_noise(Vec2::new(along * 7.0, 0.0), seed + 13)).exp();
            let amplitude = start.brightness
                * incidence
                * dropout
                * get_gain(along, across)
                * cell_coverage.sqrt();
            self.add_scatterer(
                self.sector.to_grid(point),
                amplitude,
                hash_to_unit(index, 1, seed),
            );
        }
    }

    /// Adds two scatterers per cell: one of `amplitudes`, which the heart tugs along, and one of moving blood.
    fn add_surroundings(
        &mut self,
        amplitudes: impl Iterator<Item = f32>,
        contraction: f32,
        frame_seed: u32,
    ) {
        for (cell_index, amplitude) in amplitudes.enumerate() {
            let (beam, range) = (
                (cell_index % BEAM_COUNT) as u32,
                (cell_index / BEAM_COUNT) as u32,
            );
            let grid_point = Vec2::new(beam as f32, range as f32);
            let tug = Vec2::new(
                (BEAM_COUNT as f32 / 2.0 - grid_point.x) * 0.012,
                -grid_point.y * 0.009,
            ) * contraction;
            let near_field_clutter = 0.1 * compute_gaussian(grid_point.y / 80.0);
            self.add_scatterer(
                grid_point + tug,
                amplitude + near_field_clutter,
                hash_to_unit(beam, range, 0),
            );
            self.add_scatterer(
                grid_point,
                BLOOD_AMPLITUDE,
                hash_to_unit(beam, range, frame_seed),
            );
        }
    }

    fn add_scatterer(&mut self, grid_point: Vec2, amplitude: f32, phase_turns: f32) {
        let echo = Vec2::from_angle(phase_turns * TAU) * amplitude;
        for (cell_index, weight) in find_cell_weights(grid_point).into_iter().flatten() {
            self.real[cell_index] += echo.x * weight;
            self.imaginary[cell_index] += echo.y * weight;
            self.power[cell_index] += amplitude * amplitude * weight;
        }
    }

    fn detect_envelope(&self) -> Vec<f32> {
        let [real, imaginary, power] = [&self.real, &self.imaginary, &self.power]
            .map(|cells| blur_grid(cells, BEAM_RADIUS, PULSE_RADIUS));
        (0..CELL_COUNT)
            .map(|index| {
                let coherent = Vec2::new(real[index], imaginary[index]).length() * COHERENT_GAIN;
                let incoherent = power[index].sqrt();
                let off_axis = ((index % BEAM_COUNT) as f32 / BEAM_COUNT as f32 * 2.0 - 1.0).abs();
                let amplitude = (coherent * (1.0 - SMOOTHING) + incoherent * SMOOTHING)
                    * (1.0 - 0.55 * off_axis.powi(3));
                compress_amplitude(amplitude)
            })
            .collect()
    }
}

/// Maps the wide range of echo amplitudes to a gray level.
fn compress_amplitude(amplitude: f32) -> f32 {
    (1.02 * (1.0 - (-0.72 * amplitude).exp()) - 0.012).clamp(0.0, 1.0)
}

/// 1 in the cells that the script's outlines enclose, 0 elsewhere.
fn rasterize_outlines(pose: &Pose, sector: Sector) -> Vec<f32> {
    let mut mask = Canvas::new(
        BEAM_COUNT as u32,
        (CELL_COUNT / BEAM_COUNT) as u32,
        Ink::BLACK,
    );
    for wall_names in &pose.script.outlines {
        let sections = wall_names
            .iter()
            .flat_map(|name| pose.build_wall(&pose.script.walls[name]));
        mask.fill_polygon(
            sections.map(|section| sector.to_grid(section.center)),
            Ink::WHITE,
        );
    }
    let cells: Vec<f32> = mask
        .pixmap
        .pixels()
        .iter()
        .map(|pixel| f32::from(pixel.red()) / 255.0)
        .collect();
    blur_grid(&cells, BEAM_RADIUS, PULSE_RADIUS)
}
