//! The probe's polar sampling grid and its position on the screen.

use glam::Vec2;

use crate::curves::compute_gaussian;

pub const BEAM_COUNT: usize = 224;
pub const RANGE_COUNT: usize = 320;
pub const CELL_COUNT: usize = BEAM_COUNT * RANGE_COUNT;
pub const HALF_ANGLE_DEGREES: f32 = 42.0;
const PROBE_PIXEL: Vec2 = Vec2::new(480.0, 14.0);
const RADIUS_PIXELS: f32 = 536.0;

#[derive(Clone, Copy)]
pub struct Sector {
    pub depth: f32,
}

impl Sector {
    /// Converts centimeters to fractional `(beam, range)` indexes.
    pub fn to_grid(self, point: Vec2) -> Vec2 {
        let beam_fraction = point.x.atan2(point.y) / (2.0 * HALF_ANGLE_DEGREES.to_radians()) + 0.5;
        Vec2::new(
            beam_fraction * (BEAM_COUNT - 1) as f32,
            point.length() / self.depth * (RANGE_COUNT - 1) as f32,
        )
    }

    /// The `(angle in degrees, depth)` of a grid cell.
    pub fn get_polar_position(self, cell_index: usize) -> (f32, f32) {
        let beam_fraction = (cell_index % BEAM_COUNT) as f32 / (BEAM_COUNT - 1) as f32;
        let range_fraction = (cell_index / BEAM_COUNT) as f32 / (RANGE_COUNT - 1) as f32;
        (
            (2.0 * beam_fraction - 1.0) * HALF_ANGLE_DEGREES,
            range_fraction * self.depth,
        )
    }

    /// The area, in cm², of a grid cell at a depth of 1 cm.
    pub fn get_unit_cell_area(self) -> f32 {
        2.0 * HALF_ANGLE_DEGREES.to_radians() / BEAM_COUNT as f32 * self.depth / RANGE_COUNT as f32
    }

    pub fn to_pixels(self, point: Vec2) -> Vec2 {
        PROBE_PIXEL + point * RADIUS_PIXELS / self.depth
    }

    /// Lists each pixel inside the sector with the grid cells that it interpolates.
    pub fn build_scan_table(self, frame_width: u32) -> Vec<(usize, CellWeights)> {
        let pixel_count = frame_width * (PROBE_PIXEL.y + RADIUS_PIXELS) as u32;
        (0..pixel_count)
            .filter_map(|pixel_index| {
                let pixel = Vec2::new(
                    (pixel_index % frame_width) as f32,
                    (pixel_index / frame_width) as f32,
                );
                let point = (pixel - PROBE_PIXEL) * self.depth / RADIUS_PIXELS;
                Some((
                    pixel_index as usize,
                    find_cell_weights(self.to_grid(point))?,
                ))
            })
            .collect()
    }
}

/// Four `(cell index, bilinear weight)` pairs.
pub type CellWeights = [(usize, f32); 4];

/// Returns `None` when `grid_point` is outside the sector.
pub fn find_cell_weights(grid_point: Vec2) -> Option<CellWeights> {
    let is_inside = grid_point.x >= 0.0
        && grid_point.x < (BEAM_COUNT - 1) as f32
        && grid_point.y < (RANGE_COUNT - 1) as f32;
    is_inside.then(|| {
        let (beam, range) = (grid_point.x as usize, grid_point.y as usize);
        let (x, y) = (grid_point.x - beam as f32, grid_point.y - range as f32);
        let index = range * BEAM_COUNT + beam;
        [
            (index, (1.0 - x) * (1.0 - y)),
            (index + 1, x * (1.0 - y)),
            (index + BEAM_COUNT, (1.0 - x) * y),
            (index + BEAM_COUNT + 1, x * y),
        ]
    })
}

pub fn convert_polar_to_point(angle_degrees: f32, depth: f32) -> Vec2 {
    let (sine, cosine) = angle_degrees.to_radians().sin_cos();
    Vec2::new(sine, cosine) * depth
}

/// Convolves the grid with a Gaussian whose radii are in beams and range cells. A constant
/// angular width makes the lateral blur grow with depth.
pub fn blur_grid(cells: &[f32], beam_radius: f32, range_radius: f32) -> Vec<f32> {
    blur_axis(&blur_axis(cells, beam_radius, 1), range_radius, BEAM_COUNT)
}

/// The first and last beams are faded out, which hides that a row's end adjoins the next row.
fn blur_axis(cells: &[f32], radius: f32, stride: usize) -> Vec<f32> {
    let tap_limit = (radius * 2.0).ceil() as isize;
    let get_weight = |tap: isize| compute_gaussian(tap as f32 / radius);
    let weight_sum: f32 = (-tap_limit..=tap_limit).map(get_weight).sum();
    let mut blurred = vec![0.0; cells.len()];
    for tap in -tap_limit..=tap_limit {
        let weight = get_weight(tap) / weight_sum;
        let shift = tap.unsigned_abs() * stride;
        let (output_start, input_start) = if tap < 0 { (shift, 0) } else { (0, shift) };
        for (output, input) in blurred[output_start..]
            .iter_mut()
            .zip(&cells[input_start..])
        {
            *output += input * weight;
        }
    }
    blurred
}
