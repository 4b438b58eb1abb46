use crate::bowel::render_bowel;
use crate::bruit::render_bruits;
use crate::heart::render_heart;
use crate::lungs::render_lungs;
use crate::patient::Patient;
use crate::signal::{Filter, Random, apply_filters, generate_noise};
use crate::track::{Track, merge_annotations};
use crate::{
    Category, Chestpiece, Clip, Finding, Recipe, RenderError, RenderParameters, SAMPLE_RATE_HZ,
    Schedule, Site,
};

const NOISE_FLOOR_DBFS: f32 = -52.0;
/// The limiter is linear below its knee and never exceeds its ceiling of -1.1 dBFS.
const LIMITER_KNEE: f32 = 0.65;
const LIMITER_CEILING: f32 = 0.88;

/// Renders a patient whose only finding is `recipe`, at all of the recipe's sites.
pub fn render_sound(recipe: &Recipe, parameters: &RenderParameters) -> Result<Clip, RenderError> {
    render_patient(
        &[Finding {
            recipe,
            sites: &recipe.list_sites(),
        }],
        parameters,
    )
}

/// Renders one site of a patient who has all of `findings` and is otherwise normal.
/// The clip's length and timing do not depend on the site or the chestpiece.
pub fn render_patient(
    findings: &[Finding],
    parameters: &RenderParameters,
) -> Result<Clip, RenderError> {
    let patient = Patient::new(findings, parameters)?;
    let first_finding = findings.first();
    let default_site = first_finding.and_then(|finding| finding.sites.first().copied());
    let site = parameters.site.or(default_site).unwrap_or(Site::Mitral);
    let default_chestpiece = first_finding.map(|finding| finding.recipe.chestpiece);
    let chestpiece = parameters
        .chestpiece
        .or(default_chestpiece)
        .unwrap_or(Chestpiece::Diaphragm);
    let body_system = resolve_body_system(&patient, site, parameters.body_system);

    let mut track = mix_site(&patient, site, body_system);
    apply_filters(&mut track.samples, &create_chestpiece_filters(chestpiece));
    Ok(Clip {
        samples: track.samples.into_iter().map(limit_sample).collect(),
        sample_rate_hz: SAMPLE_RATE_HZ,
        annotations: merge_annotations(track.annotations),
    })
}

/// Returns the timing of `render_sound`'s clip, or its error, without rendering.
pub fn build_schedule(
    recipe: &Recipe,
    parameters: &RenderParameters,
) -> Result<Schedule, RenderError> {
    build_patient_schedule(&[Finding { recipe, sites: &[] }], parameters)
}

/// Returns the timing of `render_patient`'s clips, or its error, without rendering.
pub fn build_patient_schedule(
    findings: &[Finding],
    parameters: &RenderParameters,
) -> Result<Schedule, RenderError> {
    Patient::new(findings, parameters).map(|patient| patient.schedule)
}

/// Levels are absolute: no clip is normalized, so a faint or radiated sound stays faint.
fn mix_site(patient: &Patient, site: Site, body_system: Category) -> Track {
    let mut random = patient.random.clone();
    let mut track = Track::new(patient.schedule.duration_s);
    render_noise_floor(&mut track, &mut random.fork());
    render_heart(&mut track, patient, site, body_system, &mut random.fork());
    render_lungs(&mut track, patient, site, body_system, &mut random.fork());
    render_bowel(&mut track, patient, site, &mut random.fork());
    render_bruits(&mut track, patient, site, &mut random.fork());
    track
}

/// Without a `requested` system, a site that also serves the heart does so only for a cardiac
/// finding that is listed there.
fn resolve_body_system(patient: &Patient, site: Site, requested: Option<Category>) -> Category {
    let first_finding = patient.iterate_findings_at(site).next();
    let body_system = requested.or(first_finding.map(|(finding, _)| finding.recipe.category));
    if body_system == Some(Category::Cardiac) && (site.is_interscapular() || site.is_carotid()) {
        Category::Cardiac
    } else {
        site.get_body_system()
    }
}

/// Muscle and skin noise: a low rumble with a faint hiss above it.
fn render_noise_floor(track: &mut Track, random: &mut Random) {
    let filters = [
        Filter::high_pass(25.0),
        Filter::first_order_low_pass(70.0),
        Filter::first_order_low_pass(400.0),
    ];
    let noise = generate_noise(track.samples.len(), &filters, random);
    track.add_samples(0.0, &noise, NOISE_FLOOR_DBFS);
}

fn create_chestpiece_filters(chestpiece: Chestpiece) -> Vec<Filter> {
    match chestpiece {
        // The high-pass filter only removes DC.
        Chestpiece::Bell => vec![Filter::high_pass(12.0), Filter::first_order_low_pass(500.0)],
        Chestpiece::Diaphragm => vec![Filter::high_pass(100.0)],
    }
}

fn limit_sample(sample: f32) -> f32 {
    let excess = sample.abs() - LIMITER_KNEE;
    if excess <= 0.0 {
        return sample;
    }
    let headroom = LIMITER_CEILING - LIMITER_KNEE;
    (LIMITER_KNEE + headroom * (excess / headroom).tanh()).copysign(sample)
}
