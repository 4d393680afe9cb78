use crate::support::TestApp;

#[tokio::test]
async fn lender_details_need_no_token() {
    let app = TestApp::start().await;
    assert_eq!(
        app.anonymous.get("/lender").await.body["corporateName"],
        "Sample Lending Corp."
    );
}

#[tokio::test]
async fn translations_have_same_structure() {
    let app = TestApp::start().await;
    for document in ["terms", "privacy"] {
        let mut structures = Vec::new();
        for language in ["en", "fil"] {
            let path = format!("/legal/{document}?language={language}");
            let body = app.anonymous.get(&path).await.expect_success();
            let sections = body["sections"].as_array().unwrap().iter();
            let paragraph_counts =
                sections.map(|section| section["paragraphs"].as_array().unwrap().len());
            structures.push(paragraph_counts.collect::<Vec<_>>());
        }
        assert_eq!(structures[0], structures[1], "{document}");
    }
}

#[tokio::test]
async fn terms_name_configured_lender() {
    let app = TestApp::start().await;
    let terms = app.anonymous.get("/legal/terms").await.expect_success();
    assert!(terms.to_string().contains("Sample Lending Corp."));
}
