//! Positions the script's anatomy at one instant.

use glam::{Vec2, Vec4, Vec4Swizzles};

use super::cycle::{Cycle, Timing};
use super::script::{Anchor, EchoScript, Leaflet, Wall};
use crate::curves::{compute_gaussian, sample_spline};

pub const RIBBON_SECTION_COUNT: usize = 96;
/// The point between the ventricles about which the heart swings.
const SWING_PIVOT: Vec2 = Vec2::new(-0.5, 11.5);
const FLUTTER_RADIANS_PER_SEC: f32 = 82.0;

/// A cross-section of a wall or leaflet.
pub struct Section {
    pub center: Vec2,
    /// Unit vector toward the outside of the heart.
    pub normal: Vec2,
    pub thickness: f32,
    pub brightness: f32,
}

pub struct Pose<'a> {
    pub script: &'a EchoScript,
    pub cycle: Cycle,
    /// Seconds after S1.
    pub beat_time_sec: f32,
    /// From -1 to 1.
    pub swing_level: f32,
    /// 0 in expiration, 1 at peak inspiration.
    pub inspiration_level: f32,
}

impl Pose<'_> {
    pub fn get_level(&self, timing: Timing) -> f32 {
        self.cycle.get_level(timing, self.beat_time_sec)
    }

    pub fn get_contraction(&self) -> f32 {
        self.cycle.get_contraction(self.beat_time_sec) * self.script.contractility
    }

    pub fn locate_anchor(&self, anchor: Anchor) -> Vec2 {
        self.transform_point(self.move_anchor(anchor))
    }

    pub fn build_wall(&self, wall: &Wall) -> Vec<Section> {
        let nodes: Vec<Vec4> = wall
            .nodes
            .iter()
            .map(
                |&[x, y, thickness, brightness, x_motion, y_motion, thickening]| {
                    let center = if wall.is_fixed {
                        self.orient_point(Vec2::new(x, y))
                    } else {
                        self.locate_anchor(Anchor([x, y, x_motion, y_motion]))
                    };
                    center
                        .extend(thickness + wall.hypertrophy + thickening * self.get_contraction())
                        .extend(brightness)
                },
            )
            .collect();
        build_ribbon(&nodes)
    }

    pub fn build_leaflet(&self, leaflet: &Leaflet) -> Vec<Section> {
        let opening = self.get_level(leaflet.timing);
        let late_systolic_level = self.get_level(Timing::LateSystolic);
        let late_systolic = leaflet.late_systolic.unwrap_or(leaflet.closed);
        let flutter =
            leaflet.flutter * opening * (self.beat_time_sec * FLUTTER_RADIANS_PER_SEC).sin();
        let mut joint = self.move_anchor(leaflet.hinge);
        let mut joints = vec![joint];
        for (index, closed) in leaflet.closed.into_iter().enumerate() {
            let degrees = closed
                + (leaflet.open[index] - closed) * opening
                + (late_systolic[index] - closed) * late_systolic_level
                + flutter * index as f32;
            joint += Vec2::from_angle(degrees.to_radians()) * leaflet.length / 3.0;
            joints.push(joint);
        }
        let nodes: Vec<Vec4> = joints
            .into_iter()
            .map(|joint| {
                self.transform_point(joint)
                    .extend(leaflet.thickness)
                    .extend(leaflet.brightness)
            })
            .collect();
        build_ribbon(&nodes)
    }

    fn move_anchor(&self, Anchor([x, y, x_motion, y_motion]): Anchor) -> Vec2 {
        Vec2::new(x, y) + Vec2::new(x_motion, y_motion) * self.get_contraction()
    }

    pub fn transform_point(&self, point: Vec2) -> Vec2 {
        let displacement: Vec2 = self
            .script
            .deformations
            .iter()
            .map(|deformation| {
                let offset = point - deformation.center;
                let weight = compute_gaussian(offset.length() / deformation.radius)
                    * self.get_level(deformation.timing);
                (offset * deformation.stretch + deformation.shift) * weight
            })
            .sum();
        let swing = Vec2::from_angle((self.script.swing * self.swing_level).to_radians());
        self.orient_point(SWING_PIVOT + swing.rotate(point + displacement - SWING_PIVOT))
    }

    fn orient_point(&self, point: Vec2) -> Vec2 {
        Vec2::from_angle(self.script.rotation.to_radians()).rotate(point) + self.script.offset
    }
}

/// Samples the spline through `nodes`, each `(x, y, thickness, brightness)`.
fn build_ribbon(nodes: &[Vec4]) -> Vec<Section> {
    let step = 1.0 / (RIBBON_SECTION_COUNT - 1) as f32;
    (0..RIBBON_SECTION_COUNT)
        .map(|index| {
            let [before, node, after] = [-1.0, 0.0, 1.0].map(|offset| {
                sample_spline(nodes, ((index as f32 + offset) * step).clamp(0.0, 1.0))
            });
            Section {
                center: node.xy(),
                normal: -(after.xy() - before.xy()).normalize_or_zero().perp(),
                thickness: node.z,
                brightness: node.w.max(0.0),
            }
        })
        .collect()
}
