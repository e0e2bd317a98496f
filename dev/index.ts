import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { App } from '@/App'
import { createPreviewServices } from './services/previewServices'

const services = createPreviewServices(new URLSearchParams(location.search))

registerRootComponent(() => createElement(App, { services }))
