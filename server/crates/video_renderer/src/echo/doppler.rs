//! Color Doppler: red toward the probe, blue away, and a mosaic where the velocity aliases.

use glam::{Vec2, Vec3};

use super::pose::Pose;
use super::script::Jet;
use super::sector::{BEAM_COUNT, Sector, convert_polar_to_point};
use super::tissue::TissueImage;
use crate::curves::{compute_gaussian, ease_between, sample_noise};

/// The highest velocity, in m/s, that is shown without aliasing.
const NYQUIST_VELOCITY: f32 = 0.65;
/// Slower flow, in m/s, is not colored.
const WALL_FILTER_VELOCITY: f32 = 0.13;
/// Flow starts to break up at this speed, in m/s.
const TURBULENCE_ONSET_VELOCITY: f32 = 0.85;
const TISSUE_TINT: Vec3 = Vec3::new(0.98, 0.98, 1.03);

/// A jet at one instant.
struct ActiveJet<'a> {
    jet: &'a Jet,
    orifice: Vec2,
    direction: Vec2,
    level: f32,
}

/// The RGB color, from 0 to 1, of each grid cell.
pub fn colorize_image(
    pose: &Pose,
    sector: Sector,
    tissue: &TissueImage,
    frame_seed: u32,
) -> Vec<Vec3> {
    let [first_angle, last_angle, first_depth, last_depth] = pose.script.color_box;
    let jets: Vec<ActiveJet> = pose
        .script
        .jets
        .iter()
        .map(|jet| ActiveJet::new(jet, pose))
        .filter(|jet| jet.level > 0.01)
        .collect();
    (0..)
        .zip(tissue.gray_levels.iter().zip(&tissue.blood_fractions))
        .map(|(cell_index, (&gray_level, &blood_fraction))| {
            let gray = TISSUE_TINT * gray_level;
            let (angle, depth) = sector.get_polar_position(cell_index);
            if !(first_angle..last_angle).contains(&angle)
                || !(first_depth..last_depth).contains(&depth)
            {
                return gray;
            }
            let grid_point = Vec2::new(
                (cell_index % BEAM_COUNT) as f32,
                (cell_index / BEAM_COUNT) as f32,
            );
            let sample_grid_noise = |cell_size: f32, seed: u32| {
                sample_noise(
                    grid_point / cell_size / Vec2::new(1.15, 1.0),
                    frame_seed * 8 + seed,
                )
            };
            let point = convert_polar_to_point(angle, depth);
            let ragged_point =
                point + 0.22 * Vec2::new(sample_grid_noise(5.0, 0), sample_grid_noise(9.0, 1));
            let flow: Vec2 = jets.iter().map(|jet| jet.get_velocity(ragged_point)).sum();
            let turbulence = ease_between(TURBULENCE_ONSET_VELOCITY, 1.7, flow.length());
            // Turbulent flow shows at any angle to the beam, since its eddies point everywhere.
            let toward_probe = -flow.dot(point / depth) * (1.0 + 0.16 * sample_grid_noise(6.0, 2));
            let velocity = toward_probe.clamp(-0.62, 0.62) * (1.0 - 0.3 * turbulence)
                + turbulence * 0.6 * sample_grid_noise(5.0, 3);
            let variance = turbulence * ease_between(-0.15, 0.6, sample_grid_noise(5.6, 4));
            let opacity = ease_between(
                WALL_FILTER_VELOCITY,
                WALL_FILTER_VELOCITY + 0.05,
                toward_probe.abs() + turbulence,
            );
            gray.lerp(
                map_velocity_to_color(velocity, variance),
                opacity * blood_fraction,
            )
        })
        .collect()
}

/// `velocity` is in m/s toward the probe; `variance` runs from 0 (laminar) to 1.
pub fn map_velocity_to_color(velocity: f32, variance: f32) -> Vec3 {
    let aliased = (velocity / NYQUIST_VELOCITY + 1.0).rem_euclid(2.0) - 1.0;
    let (slow, medium, fast) = if aliased >= 0.0 {
        (
            Vec3::new(0.4, 0.0, 0.0),
            Vec3::new(0.88, 0.1, 0.02),
            Vec3::new(1.0, 0.85, 0.1),
        )
    } else {
        (
            Vec3::new(0.0, 0.02, 0.42),
            Vec3::new(0.02, 0.2, 0.92),
            Vec3::new(0.1, 0.88, 1.0),
        )
    };
    let laminar = slow
        .lerp(medium, ease_between(0.1, 0.55, aliased.abs()))
        .lerp(fast, ease_between(0.55, 1.05, aliased.abs()));
    laminar.lerp(Vec3::new(0.3, 0.92, 0.15), 0.85 * variance)
}

/// The color scale, from -1 (fastest away from the probe) to 1.
pub fn get_scale_color(fraction: f32) -> Vec3 {
    map_velocity_to_color(fraction * NYQUIST_VELOCITY * 0.99, 0.0)
        * ease_between(0.0, 0.2, fraction.abs())
}

impl<'a> ActiveJet<'a> {
    fn new(jet: &'a Jet, pose: &Pose) -> Self {
        Self {
            jet,
            orifice: pose.locate_anchor(jet.orifice),
            direction: Vec2::from_angle((jet.direction + pose.script.rotation).to_radians()),
            level: pose.get_level(jet.timing)
                * (1.0 + jet.inspiratory_gain * pose.inspiration_level),
        }
    }

    fn get_velocity(&self, point: Vec2) -> Vec2 {
        let offset = point - self.orifice;
        let (along, across) = (offset.dot(self.direction), offset.perp_dot(self.direction));
        let [orifice_width, end_width] = self.jet.widths;
        let profile = if along < 0.0 {
            let distance = Vec2::new(
                along / self.jet.convergence,
                across / (orifice_width - 0.35 * along),
            )
            .length();
            compute_gaussian(distance / 2.6) / (1.0 + distance * distance)
        } else {
            let progress = along / (self.jet.length * (0.45 + 0.55 * self.level));
            let width = orifice_width + (end_width - orifice_width) * progress.min(1.0);
            compute_gaussian(across / width) * (1.0 - ease_between(0.15, 1.25, progress))
        };
        self.direction * self.jet.velocity * self.level * profile
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn flow_toward_the_probe_is_red() {
        let color = map_velocity_to_color(0.35, 0.0);

        assert!(color.x > 0.8 && color.z < 0.1, "color = {color}");
    }

    #[test]
    fn flow_away_from_the_probe_is_blue() {
        let color = map_velocity_to_color(-0.35, 0.0);

        assert!(color.z > 0.8 && color.x < 0.1, "color = {color}");
    }

    #[test]
    fn flow_past_the_nyquist_velocity_takes_the_opposite_color() {
        let color = map_velocity_to_color(0.9, 0.0);

        assert!(color.z > 0.8 && color.x < 0.1, "color = {color}");
    }
}
