// Applied to :app. Without uploadStoreFile, a release build keeps the debug key: it installs, but Play rejects it.
if (project.hasProperty('uploadStoreFile')) {
    def uploadSigning = android.signingConfigs.create('release')
    uploadSigning.storeFile = file(project.property('uploadStoreFile'))
    uploadSigning.storePassword = project.property('uploadStorePassword')
    uploadSigning.keyAlias = project.property('uploadKeyAlias')
    uploadSigning.keyPassword = project.property('uploadKeyPassword')
    android.buildTypes.getByName('release').signingConfig = uploadSigning
}
