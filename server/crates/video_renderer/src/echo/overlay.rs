//! The text, scales and traces around the ultrasound sector.

use glam::Vec2;

use super::doppler::get_scale_color;
use super::pose::Pose;
use super::script::EchoScript;
use super::sector::{HALF_ANGLE_DEGREES, Sector, convert_polar_to_point};
use super::{BEAT_COUNT, EchoVideo};
use crate::canvas::{Area, Canvas, Ink};
use crate::ecg::compute_ecg_voltage;
use crate::text::Fonts;
use crate::waveform::{WaveformView, find_page, measure_peak};

const MARGIN: f32 = 24.0;
const RIGHT_EDGE: f32 = 936.0;
const COLOR_SCALE_AREA: Area = Area::new(916.0, 92.0, 20.0, 130.0);
const ECG_AREA: Area = Area::new(MARGIN, 546.0, 912.0, 48.0);
const WAVEFORM_AREA: Area = Area::new(MARGIN, 630.0, 912.0, 48.0);
const BEATS_PER_PAGE: usize = 2;
const CHAMBER_LABEL: Ink = Ink(0xF7E08A, 1.0);

pub fn draw_legend(canvas: &mut Canvas, fonts: &Fonts, script: &EchoScript, sector: Sector) {
    let title_bottom = fonts.bold(38.0, Ink::WHITE).draw_paragraph(
        canvas,
        &script.title,
        Vec2::new(MARGIN, 14.0),
        320.0,
    );
    let caption = fonts.regular(26.0, Ink::TEXT_SECONDARY_ON_DARK);
    caption.draw_paragraph(
        canvas,
        &script.view_name,
        Vec2::new(MARGIN, title_bottom + 4.0),
        300.0,
    );
    fonts.semibold(28.0, Ink::BRAND_ON_DARK).draw_pill(
        canvas,
        "Simulated",
        Vec2::new(857.0, 42.0),
        Ink(0x12302F, 1.0),
    );

    let Area {
        left,
        top,
        width,
        height,
    } = COLOR_SCALE_AREA;
    for row in 0..height as u32 {
        let color = (get_scale_color(1.0 - 2.0 * row as f32 / height) * 255.0).as_u8vec3();
        let ink = Ink(u32::from_be_bytes([0, color.x, color.y, color.z]), 1.0);
        canvas.fill_area(Area::new(left, top + row as f32, width, 1.0), ink);
    }
    caption.draw_right_aligned(canvas, "Toward probe", Vec2::new(left - 12.0, top + 22.0));
    caption.draw_right_aligned(canvas, "Away", Vec2::new(left - 12.0, top + height - 4.0));

    let outward = -Vec2::from_angle(HALF_ANGLE_DEGREES.to_radians());
    for depth in 1..=sector.depth as u32 {
        let edge = sector.to_pixels(convert_polar_to_point(-HALF_ANGLE_DEGREES, depth as f32));
        let length = if depth % 5 == 0 { 16.0 } else { 9.0 };
        canvas.stroke_polyline(
            [edge + outward * 6.0, edge + outward * length],
            2.0,
            Ink::TEXT_SECONDARY_ON_DARK.with_opacity(0.7),
        );
        if depth == 10 {
            fonts
                .regular(20.0, Ink::TEXT_SECONDARY_ON_DARK)
                .draw_right_aligned(canvas, "10 cm", edge + outward * 22.0);
        }
    }
}

impl EchoVideo<'_> {
    pub(super) fn draw_sector_marks(&self, canvas: &mut Canvas, pose: &Pose) {
        let [first_angle, last_angle, first_depth, last_depth] = self.script.color_box;
        let angles =
            (0..=24).map(|step| first_angle + (last_angle - first_angle) * step as f32 / 24.0);
        let near_arc = angles.clone().map(|angle| (angle, first_depth));
        let far_arc = angles.rev().map(|angle| (angle, last_depth));
        let corners = near_arc.chain(far_arc).chain([(first_angle, first_depth)]);
        let outline = corners
            .map(|(angle, depth)| self.sector.to_pixels(convert_polar_to_point(angle, depth)));
        canvas.stroke_polyline(outline, 1.2, Ink::WHITE.with_opacity(0.5));

        for (label, &position) in &self.script.labels {
            let center = self.sector.to_pixels(pose.transform_point(position));
            self.fonts
                .semibold(26.0, Ink::BLACK)
                .draw_centered(canvas, label, center + 1.5);
            self.fonts
                .semibold(26.0, CHAMBER_LABEL)
                .draw_centered(canvas, label, center);
        }

        let phase_name = if pose.beat_time_sec < pose.cycle.a2_sec {
            "Systole"
        } else {
            "Diastole"
        };
        let style = self.fonts.semibold(28.0, Ink::TEXT_SECONDARY_ON_DARK);
        style.draw_right_aligned(canvas, phase_name, Vec2::new(RIGHT_EDGE, 512.0));
        if self
            .script
            .jets
            .iter()
            .any(|jet| jet.inspiratory_gain != 0.0)
        {
            let lung_state = if pose.inspiration_level > 0.5 {
                "Breath in"
            } else {
                "Breath out"
            };
            style.draw(canvas, lung_state, Vec2::new(MARGIN, 512.0));
        }
    }

    pub(super) fn draw_traces(&self, canvas: &mut Canvas, clip_time_sec: f32) {
        let window_sec = find_page(
            &self.span_sec,
            (BEAT_COUNT / BEATS_PER_PAGE) as u32,
            clip_time_sec,
        );
        let column_count = ECG_AREA.width as u32 / 2;
        let points = (0..=column_count).map(|column| {
            let fraction = column as f32 / column_count as f32;
            let time_sec = window_sec.start + fraction * (window_sec.end - window_sec.start);
            (
                time_sec,
                ECG_AREA.get_point(
                    fraction,
                    0.8 - 0.8 * compute_ecg_voltage(&self.beats, time_sec, false),
                ),
            )
        });
        canvas.stroke_polyline(
            points.clone().map(|(_, point)| point),
            2.0,
            Ink::ECG.with_opacity(0.35),
        );
        let elapsed_points = points.take_while(|&(time_sec, _)| time_sec <= clip_time_sec);
        canvas.stroke_polyline(elapsed_points.map(|(_, point)| point), 2.5, Ink::ECG);

        let waveform = WaveformView {
            fonts: self.fonts,
            clip: &self.clip,
            window_sec,
            area: WAVEFORM_AREA,
            full_scale: measure_peak(&self.clip, &self.span_sec),
            label_size: 24.0,
            background: Ink::BLACK,
        };
        waveform.draw(canvas, clip_time_sec);
    }
}
