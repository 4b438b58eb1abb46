//! The JSON form of a sound.

use serde::Serialize;
use synthesis::{Category, Chestpiece, Maneuver, RateRange, Site};
use utoipa::ToSchema;

use super::sound::{Anatomy, CatalogSound, Simulation, SoundDetails, SoundLevel, SoundSource};
use crate::recordings::{BroadTerm, ClipManifest, Credit, EchoLoopManifest, Recording};

/// URLs are relative to the API's base URL, and change whenever their content does.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Sound {
    id: String,
    title: String,
    category: Category,
    source: SoundSource,
    premium: bool,
    /// The Library's section heading.
    group: String,
    /// `null` for a real recording.
    #[schema(required)]
    level: Option<SoundLevel>,
    /// What you hear, and what it suggests. `details` has the full text.
    description: String,
    details: SoundDetails,
    listen_for: String,
    synonyms: Vec<String>,
    anatomy: Anatomy,
    /// The diagram of `anatomy` as an SVG file, without its highlight.
    image_urls: Vec<String>,
    /// IDs of simulated sounds to compare this one with, the closest first.
    confused_with: Vec<String>,
    /// Where a simulated sound is loudest, or where a recording was made. May be empty.
    #[schema(value_type = Vec<String>)]
    site_ids: Vec<Site>,
    #[schema(value_type = Vec<String>)]
    radiation_site_ids: Vec<Site>,
    placement_eligible: bool,
    audio_url: String,
    waveform_url: String,
    duration_sec: f64,
    #[schema(required)]
    echo_video_id: Option<String>,
    echo_loops: Vec<EchoLoop>,
    #[schema(required)]
    simulation: Option<SoundSimulation>,
    #[schema(required)]
    recording: Option<SoundRecording>,
}

/// The defaults and limits of a simulated sound's clip parameters.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SoundSimulation {
    chestpiece: Chestpiece,
    maneuvers: Vec<Maneuver>,
    heart_rate: AdjustableRate,
    resp_rate: AdjustableRate,
}

/// Per minute; the limits are inclusive.
#[derive(Serialize, ToSchema)]
struct AdjustableRate {
    default: u16,
    min: u16,
    max: u16,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SoundRecording {
    patient: String,
    /// The simulated sounds whose finding the publisher's labels support.
    finding_ids: Vec<String>,
    #[schema(required)]
    broad_term: Option<BroadTerm>,
    credit: Credit,
    /// One per site. The first is the one at the sound's own `audioUrl`.
    clips: Vec<RecordingClip>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecordingClip {
    /// `null` where the location is not one of the manikin's sites.
    #[schema(required, value_type = Option<String>)]
    site_id: Option<Site>,
    location: String,
    audio_url: String,
    waveform_url: String,
    duration_sec: f64,
}

/// A real patient's echocardiogram, without audio. It never needs a subscription.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EchoLoop {
    id: String,
    title: String,
    view: String,
    url: String,
    duration_sec: f64,
    credit: Credit,
}

impl Sound {
    pub fn new(sound: &CatalogSound, echo_loops: Vec<EchoLoop>) -> Self {
        let (entry, details) = (&sound.entry, &sound.entry.description);
        let simulation = sound.get_simulation();
        Self {
            id: sound.id.clone(),
            title: entry.title.clone(),
            category: entry.category,
            source: sound.get_source(),
            premium: entry.premium,
            group: entry.group.clone(),
            level: simulation.map(|simulation| simulation.level),
            description: format!("{} {}", details.character, details.significance),
            details: details.clone(),
            listen_for: entry.listen_for.clone(),
            synonyms: entry.synonyms.clone(),
            anatomy: entry.anatomy.clone(),
            image_urls: vec![format!(
                "/diagrams/{}/image.svg",
                entry.anatomy.diagram.get_id()
            )],
            confused_with: entry.confused_with.clone(),
            site_ids: sound.list_sites(),
            radiation_site_ids: simulation
                .map(|simulation| simulation.recipe.radiation_sites.clone())
                .unwrap_or_default(),
            placement_eligible: simulation.is_some_and(|simulation| simulation.placement_eligible),
            audio_url: build_clip_url(sound, "audio.wav", None),
            waveform_url: build_clip_url(sound, "waveform.json", None),
            duration_sec: sound.get_duration_sec(),
            echo_video_id: simulation.and_then(|simulation| simulation.echo_video_id.clone()),
            echo_loops,
            simulation: simulation.map(SoundSimulation::new),
            recording: sound
                .get_recording()
                .map(|recording| SoundRecording::new(sound, recording)),
        }
    }
}

impl SoundSimulation {
    fn new(Simulation { recipe, .. }: &Simulation) -> Self {
        let to_rate = |default, RateRange { min, max }| AdjustableRate { default, min, max };
        Self {
            chestpiece: recipe.chestpiece,
            maneuvers: recipe.list_maneuvers(),
            heart_rate: to_rate(recipe.heart_rate, recipe.heart_rate_range),
            resp_rate: to_rate(recipe.respiratory_rate, recipe.respiratory_rate_range),
        }
    }
}

impl SoundRecording {
    fn new(sound: &CatalogSound, Recording { manifest, dataset }: &Recording) -> Self {
        let to_clip = |(index, clip): (usize, &ClipManifest)| {
            // The first clip shares the sound's own URL, so that a device caches it once.
            let url_site = clip.site_id.filter(|_| index > 0);
            RecordingClip {
                site_id: clip.site_id,
                location: clip.location.clone(),
                audio_url: build_clip_url(sound, "audio.wav", url_site),
                waveform_url: build_clip_url(sound, "waveform.json", url_site),
                duration_sec: clip.get_duration_sec(),
            }
        };
        Self {
            patient: manifest.patient.clone(),
            finding_ids: manifest.finding_ids.clone(),
            broad_term: manifest.broad_term,
            credit: dataset.credit.clone(),
            clips: manifest.clips.iter().enumerate().map(to_clip).collect(),
        }
    }
}

impl EchoLoop {
    pub fn new(id: &str, manifest: &EchoLoopManifest) -> Self {
        Self {
            id: id.to_owned(),
            title: manifest.title.clone(),
            view: manifest.view.clone(),
            url: manifest.build_video_url(id),
            duration_sec: manifest.duration_sec,
            credit: manifest.credit.clone(),
        }
    }
}

fn build_clip_url(sound: &CatalogSound, file_name: &str, site: Option<Site>) -> String {
    let site_parameter = site
        .map(|site| format!("&siteId={site}"))
        .unwrap_or_default();
    format!(
        "/sounds/{}/{file_name}?v={}{site_parameter}",
        sound.id, sound.version
    )
}
