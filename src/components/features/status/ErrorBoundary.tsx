import { Component, type ReactNode } from 'react'
import { FocusScope } from '@/components/primitives/FocusScope'
import { StatusMessage } from '@/components/primitives/StatusMessage'
import { i18n } from '@/i18n'
import { createRetryAction } from './commonActions'

type Props = { children: ReactNode }
type State = { hasError: boolean }

/** Offers a restart of the screens when one of them throws while rendering. */
export class ErrorBoundary extends Component<Props, State> {
  state = { hasError: false }

  static getDerivedStateFromError(): State {
    return { hasError: true }
  }

  render() {
    if (!this.state.hasError) return this.props.children
    const resetError = () => this.setState({ hasError: false })
    return (
      <FocusScope isActive>
        <StatusMessage
          icon="alert-triangle"
          title={i18n.t('common.crashed.title')}
          body={i18n.t('common.crashed.body')}
          actions={[createRetryAction(resetError)]}
        />
      </FocusScope>
    )
  }
}
