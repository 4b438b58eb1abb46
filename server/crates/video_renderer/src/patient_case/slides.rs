//! The parts of each scene that do not move: the manikin, the vital signs and the text.

use std::collections::HashMap;
use std::collections::hash_map::Entry;

use anyhow::{Result, ensure};
use glam::Vec2;

use super::manikin::{Framing, draw_site_marker, get_palette};
use super::monitor::draw_vitals;
use super::script::CaseStudy;
use super::timeline::Stop;
use super::{COLUMN_LEFT, COLUMN_WIDTH, HEIGHT, WIDTH};
use crate::canvas::{Area, Canvas, Ink};
use crate::text::{Fonts, TextStyle};

const WAVEFORM_CARD_AREA: Area = Area::new(COLUMN_LEFT, 304.0, COLUMN_WIDTH, 252.0);
pub const WAVEFORM_AREA: Area = Area::new(COLUMN_LEFT + 24.0, 362.0, COLUMN_WIDTH - 48.0, 136.0);
const TEXT_TOP: f32 = 236.0;
const TEXT_BOTTOM: f32 = 708.0;

/// Returns the presentation, one slide per stop, and the teaching point.
pub fn draw_slides(fonts: &Fonts, study: &CaseStudy, stops: &[Stop]) -> Result<Vec<Canvas>> {
    let mut backgrounds = HashMap::new();
    for framing in stops.iter().map(Framing::new) {
        if let Entry::Vacant(entry) = backgrounds.entry(framing) {
            entry.insert(draw_background(fonts, study, framing)?);
        }
    }
    let start_slide = |stop: &Stop, marked_stops: &[Stop]| {
        let framing = Framing::new(stop);
        let mut slide = backgrounds[&framing].clone();
        for marked_stop in marked_stops
            .iter()
            .filter(|marked_stop| Framing::new(marked_stop) == framing)
        {
            draw_site_marker(&mut slide, marked_stop);
        }
        slide
    };
    let patient = &study.patient;
    let heading = fonts.bold(54.0, Ink::TEXT_PRIMARY);
    let eyebrow = fonts.semibold(32.0, Ink::BRAND);

    let mut presentation = start_slide(&stops[0], &[]);
    let body = fonts.regular(42.0, Ink::TEXT_PRIMARY);
    draw_paragraphs(
        &mut presentation,
        TEXT_TOP,
        &[
            (eyebrow, &format!("Case {}", study.position)),
            (heading, &study.title),
            (body, &patient.presentation),
        ],
    )?;
    fonts.semibold(36.0, Ink::BRAND).draw(
        &mut presentation,
        "Where would you listen first?",
        Vec2::new(COLUMN_LEFT, 690.0),
    );
    let mut slides = vec![presentation];

    for (index, stop) in stops.iter().enumerate() {
        let mut slide = start_slide(stop, &stops[..=index]);
        draw_stop_text(&mut slide, fonts, stop)?;
        slides.push(slide);
    }

    let mut conclusion = start_slide(find_key_stop(stops), stops);
    let (heading, body) = (
        fonts.bold(48.0, Ink::TEXT_PRIMARY),
        fonts.regular(40.0, Ink::TEXT_PRIMARY),
    );
    draw_paragraphs(
        &mut conclusion,
        TEXT_TOP,
        &[
            (eyebrow, "Teaching point"),
            (heading, &patient.diagnosis),
            (body, &patient.teaching_point),
        ],
    )?;
    slides.push(conclusion);
    Ok(slides)
}

/// The first stop that has a finding.
pub fn find_key_stop(stops: &[Stop]) -> &Stop {
    stops
        .iter()
        .find(|stop| stop.has_finding)
        .unwrap_or(&stops[0])
}

fn draw_background(fonts: &Fonts, study: &CaseStudy, framing: Framing) -> Result<Canvas> {
    let mut canvas = Canvas::new(WIDTH, HEIGHT, Ink::PAGE);
    canvas.draw_canvas(&framing.render_panel(study.patient.get_manikin_sex())?, 1.0);
    draw_vitals(&mut canvas, fonts, &study.patient.vitals);
    Ok(canvas)
}

fn draw_stop_text(canvas: &mut Canvas, fonts: &Fonts, stop: &Stop) -> Result<()> {
    let (heading, detail) = (
        fonts.bold(44.0, Ink::TEXT_PRIMARY),
        fonts.semibold(28.0, Ink::TEXT_SECONDARY),
    );
    let heading_width =
        heading.measure_width(&stop.site_name) + detail.measure_width(&stop.technique);
    ensure!(
        heading_width < COLUMN_WIDTH,
        "site name {:?} and technique {:?} overlap",
        stop.site_name,
        stop.technique
    );
    heading.draw(canvas, &stop.site_name, Vec2::new(COLUMN_LEFT, 278.0));
    detail.draw_right_aligned(
        canvas,
        &stop.technique,
        Vec2::new(COLUMN_LEFT + COLUMN_WIDTH, 278.0),
    );
    canvas.fill_rounded_area(WAVEFORM_CARD_AREA, 24.0, get_palette(stop.category).solid);
    draw_paragraphs(
        canvas,
        578.0,
        &[(fonts.regular(40.0, Ink::TEXT_PRIMARY), &stop.caption)],
    )
}

fn draw_paragraphs(
    canvas: &mut Canvas,
    mut top: f32,
    paragraphs: &[(TextStyle, &str)],
) -> Result<()> {
    for (style, text) in paragraphs {
        let bottom = style.draw_paragraph(canvas, text, Vec2::new(COLUMN_LEFT, top), COLUMN_WIDTH);
        ensure!(bottom <= TEXT_BOTTOM, "text overflows the frame: {text:?}");
        top = bottom + 12.0;
    }
    Ok(())
}
