//! The bedside monitor: a sweeping ECG and the vital signs.

use glam::Vec2;
use synthesis::Beat;

use super::script::Vitals;
use super::{COLUMN_LEFT, COLUMN_WIDTH};
use crate::canvas::{Area, Canvas, Ink};
use crate::ecg::compute_ecg_voltage;
use crate::text::Fonts;

const MONITOR_AREA: Area = Area::new(COLUMN_LEFT, 24.0, COLUMN_WIDTH, 184.0);
const ECG_AREA: Area = Area::new(COLUMN_LEFT + 24.0, 36.0, COLUMN_WIDTH - 48.0, 62.0);
const SWEEP_SEC: f32 = 4.5;
/// The part of the sweep that is blank ahead of the pen.
const ERASED_FRACTION: f32 = 0.04;

pub fn draw_vitals(canvas: &mut Canvas, fonts: &Fonts, vitals: &Vitals) {
    canvas.fill_rounded_area(MONITOR_AREA, 24.0, Ink(0x101316, 1.0));
    let readings = [
        ("Heart rate", vitals.heart_rate.to_string(), Ink::ECG, 0.0),
        (
            "BP",
            format!("{}/{}", vitals.systolic, vitals.diastolic),
            Ink(0xFF9DB4, 1.0),
            146.0,
        ),
        (
            "Breaths",
            vitals.resp_rate.to_string(),
            Ink::AMBER_ON_DARK,
            356.0,
        ),
        (
            "SpO₂",
            format!("{}%", vitals.oxygen_saturation),
            Ink::BRAND_ON_DARK,
            474.0,
        ),
        (
            "Temp °C",
            format!("{:.1}", vitals.temperature),
            Ink::WHITE,
            610.0,
        ),
    ];
    for (name, value, ink, offset) in readings {
        let left = ECG_AREA.left + offset;
        fonts.semibold(24.0, Ink::TEXT_SECONDARY_ON_DARK).draw(
            canvas,
            name,
            Vec2::new(left, 136.0),
        );
        fonts
            .bold(46.0, ink)
            .draw(canvas, &value, Vec2::new(left, 186.0));
    }
}

pub fn draw_ecg_sweep(canvas: &mut Canvas, beats: &[Beat], time_sec: f32, is_fibrillating: bool) {
    let column_count = ECG_AREA.width as u32;
    let pen_fraction = (time_sec / SWEEP_SEC).fract();
    let sweep_start_sec = time_sec - pen_fraction * SWEEP_SEC;
    let get_point = |fraction: f32, start_sec: f32| {
        ECG_AREA.get_point(
            fraction,
            0.8 - 0.8
                * compute_ecg_voltage(beats, start_sec + fraction * SWEEP_SEC, is_fibrillating),
        )
    };
    let fractions = (0..=column_count).map(|column| column as f32 / column_count as f32);
    let current_sweep = fractions
        .clone()
        .filter(|&fraction| fraction <= pen_fraction);
    canvas.stroke_polyline(
        current_sweep.map(|fraction| get_point(fraction, sweep_start_sec)),
        2.5,
        Ink::ECG,
    );
    if time_sec >= SWEEP_SEC {
        let previous_sweep =
            fractions.filter(|&fraction| fraction > pen_fraction + ERASED_FRACTION);
        canvas.stroke_polyline(
            previous_sweep.map(|fraction| get_point(fraction, sweep_start_sec - SWEEP_SEC)),
            2.5,
            Ink::ECG,
        );
    }
}
