//! What holds for every sound.

use synthesis::{Category, Chestpiece, Site};

use crate::support::{Audio, M1, Sound, assert_within, get_max, get_mean, iterate_catalog};

/// -1 dBFS.
const MAX_PEAK: f32 = 0.891;

/// Checks the samples as a player gets them, in 16 bits.
fn assert_clean_loop(sound: &Sound) {
    let clip = sound.render_clip();
    let file = synthesis::encode_wav(&clip.samples, clip.sample_rate_hz);
    let decoded = hound::WavReader::new(file.as_slice())
        .unwrap()
        .into_samples::<i16>();
    let audio = Audio::new(
        decoded
            .map(|sample| f32::from(sample.unwrap()) / 32_768.0)
            .collect(),
    );
    let samples = &audio.samples;
    let max_step = get_max(samples.windows(2).map(|pair| (pair[1] - pair[0]).abs()));
    let has_silence = samples
        .chunks(80)
        .any(|chunk| chunk.len() == 80 && chunk.iter().all(|&sample| sample == 0.0));

    assert_within(sound, audio.measure_peak(), ..=MAX_PEAK);
    assert_within(sound, get_mean(samples.iter().copied()), -0.001..0.001);
    assert_within(
        sound,
        (samples[0] - samples[samples.len() - 1]).abs(),
        ..=max_step,
    );
    assert!(!has_silence, "{sound}: 10 ms of digital silence");
}

#[test]
fn catalog_has_103_recipes_with_a_primary_site() {
    let recipes = iterate_catalog().map(|sound| sound.get_recipe());

    assert_eq!(
        recipes
            .filter(|recipe| !recipe.primary_sites.is_empty())
            .count(),
        103
    );
}

#[test]
fn every_sound_is_a_clean_loop_with_either_chestpiece() {
    for sound in iterate_catalog() {
        assert_clean_loop(&sound);
        assert_clean_loop(&sound.with_seed(1).with_chestpiece(Chestpiece::Bell));
        assert_clean_loop(&sound.with_seed(2).with_chestpiece(Chestpiece::Diaphragm));
    }
}

#[test]
fn every_sound_is_a_clean_loop_at_its_slowest_and_fastest_rates() {
    for sound in iterate_catalog() {
        let recipe = sound.get_recipe();
        let (heart, breathing) = (recipe.heart_rate_range, recipe.respiratory_rate_range);

        assert_clean_loop(
            &sound
                .with_heart_rate(heart.min)
                .with_respiratory_rate(breathing.max),
        );
        assert_clean_loop(
            &sound
                .with_heart_rate(heart.max)
                .with_respiratory_rate(breathing.min),
        );
    }
}

#[test]
fn every_clip_lasts_15_s_and_three_breaths() {
    for sound in iterate_catalog() {
        let schedule = sound.get_schedule();

        assert_within(&sound, schedule.duration_s, 15.0..70.0);
        assert_within(&sound, schedule.breaths.len() as f32, 3.0..);
    }
}

#[test]
fn every_cardiac_sound_beats_at_the_rate_of_its_recipe() {
    for sound in iterate_catalog().filter(|sound| sound.get_recipe().category == Category::Cardiac)
    {
        let closures = sound.at_site(Site::Mitral).isolate(M1);

        let beat_count = closures.find_events_s(-50.0, 100.0).len();

        let rate = 60.0 * beat_count as f32 / closures.get_duration_s();
        assert_within(
            &sound,
            rate / f32::from(sound.get_recipe().heart_rate),
            0.99..1.01,
        );
    }
}

#[test]
fn every_pulmonary_sound_breathes_at_the_rate_of_its_recipe() {
    for sound in
        iterate_catalog().filter(|sound| sound.get_recipe().category == Category::Pulmonary)
    {
        let expected = f32::from(sound.get_recipe().respiratory_rate);
        // Absent breath sounds leave only the trachea to listen to.
        let audio = sound.at_site(Site::Trachea).render();

        let rate = audio.measure_repetition_rate(0.6 * expected..=1.5 * expected);

        assert_within(&sound, rate / expected, 0.95..1.05);
    }
}

#[test]
fn clip_has_one_length_at_every_site() {
    for id in [
        "mitral-stenosis-af",
        "polyphonic-wheeze",
        "renal-artery-bruit",
    ] {
        let sound = Sound::new(id);
        let expected = sound.render().samples.len();

        for &site in Site::ALL {
            assert_eq!(
                sound.at_site(site).render().samples.len(),
                expected,
                "{id} at {site}"
            );
        }
    }
}

#[test]
fn irregular_beats_fall_at_the_same_times_at_every_site() {
    let sound = Sound::new("atrial-fibrillation");
    let apex_beats = sound.isolate(M1).find_events_s(-50.0, 100.0);

    let base_beats = sound
        .at_site(Site::Aortic)
        .with_bell()
        .isolate(M1)
        .find_events_s(-50.0, 100.0);

    assert_eq!(base_beats.len(), apex_beats.len());
    for (base_beat, apex_beat) in base_beats.iter().zip(apex_beats) {
        assert_within(&sound, base_beat.start - apex_beat.start, -0.01..0.01);
    }
}

#[test]
fn same_seed_renders_the_same_clip() {
    let sound = Sound::new("aortic-stenosis").with_seed(7);

    assert_eq!(sound.render_clip(), sound.render_clip());
}

#[test]
fn another_seed_renders_another_patient_for_the_same_duration() {
    let first = Sound::new("aortic-stenosis").render().samples;

    let second = Sound::new("aortic-stenosis").with_seed(1).render().samples;

    assert_eq!(first.len(), second.len());
    assert_ne!(first, second);
}
